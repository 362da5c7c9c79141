import 'react-native-svg';

// The icon sources of phosphor-react-native pass this web-only prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
