import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';

import { useTheme } from '../../ui/useTheme';

/** Marks a row that leaves the app. */
export function ExternalLinkIcon() {
  return <ArrowUpRightIcon size={16} weight="bold" color={useTheme().colors.textSecondary} />;
}
