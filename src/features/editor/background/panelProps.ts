import type { Background } from '../../../domain/background';

export interface BackgroundPanelProps {
  background: Background;
  onChange: (background: Background) => void;
}
