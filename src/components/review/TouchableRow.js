import { StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

export default function TouchableRow({ align, wrap, children, ...touchableProps }) {
  return (
    <Touchable style={styles.touchable} {...touchableProps}>
      <Row align={align} wrap={wrap} style={styles.row}>
        {children}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: RADIUS.control },
  row: { minHeight: SIZES.touchTarget, padding: SPACING.sm },
});
