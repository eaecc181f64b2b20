import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {RADIUS, useColors} from '../../theme';

const ToolButton = ({icon, label, onPress}) => {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: colors.surface, borderColor: colors.outline},
      ]}>
      <Icon name={icon} />
      <Text variant="captionBold" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    flex: 1,
    paddingVertical: 8,
  },
});

export default ToolButton;
