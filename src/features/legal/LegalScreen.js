import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import IconBadge from '../../components/IconBadge';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import sharedStrings from '../../components/strings';
import Text from '../../components/Text';
import {GAP} from '../../theme';
import credits from './credits';
import privacy from './privacy';
import terms from './terms';

const DOCUMENTS = {credits, privacy, terms};
const BADGE_COLORS = ['cyan', 'yellow', 'green', 'coral'];

const Section = ({icon, color, title, paragraphs = [], sources = []}) => (
  <Card style={styles.section}>
    <View style={styles.header}>
      <IconBadge icon={icon} color={color} size={36} />
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
    </View>
    {paragraphs.map(paragraph => (
      <Text key={paragraph} selectable variant="reading" size={15}>
        {paragraph}
      </Text>
    ))}
    {sources.map(({name, description}) => (
      <View key={name}>
        <Text selectable variant="label" size={15} color="text">
          {name}
        </Text>
        <Text selectable variant="reading" size={14} color="muted">
          {description}
        </Text>
      </View>
    ))}
  </Card>
);

const LegalScreen = ({navigation, route}) => {
  const {document} = route.params;
  return (
    <Screen
      header={
        <ScreenHeader
          title={sharedStrings.legalTitles[document]}
          onBack={navigation.goBack}
        />
      }>
      {DOCUMENTS[document].map((section, index) => (
        <Section
          key={section.title}
          color={BADGE_COLORS[index % BADGE_COLORS.length]}
          {...section}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: {gap: GAP},
  header: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  title: {flex: 1},
});

export default LegalScreen;
