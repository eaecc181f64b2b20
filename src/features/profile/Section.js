import {StyleSheet} from 'react-native';
import ListCard from '../../components/ListCard';
import Text from '../../components/Text';

const Section = ({title, children}) => (
  <>
    <Text role="heading" variant="heading" style={styles.title}>
      {title}
    </Text>
    <ListCard>{children}</ListCard>
  </>
);

const styles = StyleSheet.create({
  title: {marginBottom: -4, marginLeft: 4, marginTop: 8},
});

export default Section;
