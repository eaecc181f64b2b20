import {StyleSheet, View} from 'react-native';
import Card from '../../../components/Card';
import ExampleCard from '../../../components/ExampleCard';
import IconBadge from '../../../components/IconBadge';
import Text from '../../../components/Text';
import {GAP} from '../../../theme';
import strings from './strings';

const Section = ({icon, color, title, children}) => (
  <Card style={styles.section}>
    <View style={styles.header}>
      <IconBadge icon={icon} color={color} size={32} />
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
    </View>
    {children}
  </Card>
);

// The reading font has the pinyin and IPA glyphs that an explanation can hold.
const Paragraph = ({children}) => (
  <Text variant="reading" size={15}>
    {children}
  </Text>
);

const ExplanationContent = ({
  item,
  explanation: {usage, memoryAid, confusedWords, examples},
}) => (
  <>
    <Section icon="message-text" color="cyan" title={strings.usage}>
      <Paragraph>{usage}</Paragraph>
    </Section>
    <Section icon="lightbulb-on" color="yellow" title={strings.memoryAid}>
      <Paragraph>{memoryAid}</Paragraph>
    </Section>
    {confusedWords.length > 0 && (
      <Section
        icon="swap-horizontal"
        color="coral"
        title={strings.confusedWords}>
        {confusedWords.map(({headword, difference}, index) => (
          <View key={index}>
            <Text variant="heading" size={20} accessibilityLanguage={item.lang}>
              {headword}
            </Text>
            <Paragraph>{difference}</Paragraph>
          </View>
        ))}
      </Section>
    )}
    <Section icon="format-quote-close" color="green" title={strings.examples}>
      {examples.map((example, index) => (
        <ExampleCard key={index} item={item} example={example} />
      ))}
    </Section>
    <Text variant="caption" align="center">
      {strings.disclaimer}
    </Text>
  </>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  header: {alignItems: 'center', flexDirection: 'row', gap: GAP},
  title: {flex: 1},
});

export default ExplanationContent;
