import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { PaywallReason } from '../domain/freeTier';

// React Navigation requires type aliases: an interface has no implicit index signature.
export type TabParamList = {
  Boards: undefined;
  Library: undefined;
  Exchange: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Capture: undefined;
  CutoutReview: { photoUris: string[]; source: 'camera' | 'photo' };
  BatchDetails: { stickerIds: string[] };
  StickerDetail: { stickerId: string };
  Editor: { boardId: string };
  Export: { boardId: string };
  ImportPreview: { fileUri: string };
  Paywall: { reason: PaywallReason };
  WidgetSetup: undefined;
  Language: undefined;
  Backup: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
