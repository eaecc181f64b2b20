import {StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import Hero from '../../components/Hero';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {formatDisplayDate} from '../../domain/dates';
import {useServices} from '../../services/ServicesContext';
import Benefits from './Benefits';
import {openStorePage} from './openStorePage';
import strings from './strings';

const Offer = ({reason = 'default', subscription}) => {
  const {billing} = useServices();
  const {title, message} = strings.offers[reason];
  return (
    <>
      {subscription?.status === 'expired' && (
        <Banner
          icon="calendar-remove"
          message={strings.formatExpired(
            formatDisplayDate(subscription.expiresAt),
          )}>
          <IconButton
            icon="open-in-new"
            label={strings.manage}
            color="text"
            onPress={() => openStorePage(subscription)}
          />
        </Banner>
      )}
      <Hero title={title}>
        <Text size={14} color="onAccent">
          {message}
        </Text>
      </Hero>
      <Benefits />
      <Text variant="caption" size={12} align="center" style={styles.terms}>
        {strings.formatRenewalTerms(billing.store)}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  terms: {marginTop: 'auto', paddingHorizontal: 8},
});

export default Offer;
