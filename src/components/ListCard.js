import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import Card from './Card';

/** A card with a divider between its rows. */
const ListCard = ({children}) => (
  <Card style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold horizontalInset />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {overflow: 'hidden', padding: 0},
});

export default ListCard;
