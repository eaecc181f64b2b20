import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';

const ChartCard = ({title, children}) => (
  <Card style={styles.card}>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 8},
});

export default ChartCard;
