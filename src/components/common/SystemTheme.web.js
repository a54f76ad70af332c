import { getTint } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const CONTROL = ':is(button, [role=checkbox], [role=radio], [role=switch], [role=tab])';

/** Themes the scrollbars, text selection, focus ring and hover, which no React Native style sets. */
export default function SystemTheme() {
  const { colors, isDark } = useTheme();
  // A row that scrolls sideways would clip a ring drawn outside its tabs or chips.
  const css = `
    :root { color-scheme: ${isDark ? 'dark' : 'light'}; background: ${colors.background} }
    :is(input, textarea)::selection { color: ${colors.onFill}; background: ${colors.fill} }
    :where(:focus-visible) { outline: 2px solid ${colors.text}; outline-offset: 2px }
    :is([role=radio], [role=tab], [role=log], input):focus-visible { outline-offset: -2px }
    @media (hover: hover) {
      ${CONTROL}:hover:not([aria-disabled=true]) {
        background-image: linear-gradient(${getTint(colors.outline)} 0 0);
      }
    }`;
  return <style>{css}</style>;
}
