import { useIsWide } from '../../context/ThemeContext';
import Column from './Column';

/** Puts `aside` beside `children` on a wide screen, and below them on a phone. */
export default function ColumnPair({ aside, children }) {
  const isWide = useIsWide();
  const flex = isWide ? 1 : undefined;
  return (
    <Column gap="md" style={isWide && { flexDirection: 'row' }}>
      <Column gap="md" flex={flex}>
        {children}
      </Column>
      <Column gap="md" flex={flex}>
        {aside}
      </Column>
    </Column>
  );
}
