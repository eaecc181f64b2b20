import {StyleSheet, View} from 'react-native';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {createBrandCorners, useColors} from '../theme';
import {ROUTES} from './routes';

const TABS = {
  [ROUTES.home]: {label: 'Нүүр', icon: 'home-variant'},
  [ROUTES.decks]: {label: 'Багц', icon: 'cards'},
  [ROUTES.dictionary]: {label: 'Толь', icon: 'book-search'},
  [ROUTES.social]: {label: 'Найзууд', icon: 'trophy'},
  [ROUTES.profile]: {label: 'Би', icon: 'account-circle'},
};

const TabBar = ({state, navigation, insets}) => {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}>
      {state.routes.map((route, index) => {
        const {label, icon} = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                {
                  backgroundColor: isSelected
                    ? colors.surfaceVariant
                    : colors.surface,
                },
              ]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={color}
              />
            </View>
            <Text
              variant={isSelected ? 'captionBold' : 'caption'}
              size={12}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, flexDirection: 'row'},
  tab: {alignItems: 'center', flex: 1, gap: 2, paddingVertical: 8},
  indicator: {
    ...createBrandCorners(16),
    alignItems: 'center',
    height: 32,
    justifyContent: 'center',
    width: 56,
  },
});

export default TabBar;
