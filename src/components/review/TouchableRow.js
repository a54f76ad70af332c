import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

export default function TouchableRow({ align, wrap, children, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Row align={align} wrap={wrap} style={styles.row}>
        {children}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, padding: SPACING.sm },
});
