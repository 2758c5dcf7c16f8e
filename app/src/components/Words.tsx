import { useWindowDimensions, View, type ViewProps } from 'react-native';

/** How many letters of a text must fit on one line. */
export const longestWord = (text: string) => Math.max(...text.split(' ').map((word) => word.length));

interface Props extends ViewProps {
  /** The least width that they need at the normal size of text. */
  room: number;
}

/** The text in a `Row`. It takes the spare width, and sends its neighbours to the next line before a word must break. */
export function Words({ room, style, ...rest }: Props) {
  const flexBasis = room * useWindowDimensions().fontScale;
  return <View {...rest} style={[{ flexGrow: 1, flexShrink: 1, flexBasis }, style]} />;
}
