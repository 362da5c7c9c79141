import { Image } from 'expo-image';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface StickerImageProps {
  uri: string;
  /** Sets the box that the sticker is fitted into. */
  style: StyleProp<ViewStyle>;
}

/** A transparent image with a shadow that follows its alpha. The enclosing control has the label. */
export function StickerImage({ uri, style }: StickerImageProps) {
  return (
    <View style={[styles.shadow, style]}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        alt=""
        contentFit="contain"
        // The source is already a local file; the disk cache would copy it.
        cachePolicy="memory"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On iOS the layer shadow of a view without a background follows alpha; `filter` is Android's.
  shadow: Platform.select<ViewStyle>({
    ios: {
      shadowColor: '#2A1A0A',
      shadowOpacity: 0.3,
      shadowRadius: 2.5,
      shadowOffset: { width: 0, height: 2 },
    },
    default: { filter: 'drop-shadow(0 0.5px 0.6px #2A1A0A59) drop-shadow(0 3px 3.5px #2A1A0A36)' },
  }),
  image: { flex: 1 },
});
