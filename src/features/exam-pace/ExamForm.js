import {Controller, useForm, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {addDays} from '../../domain/dates';
import {formatLevel, getSelectedLevel, LEVELS} from '../../domain/levels';
import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import ExamDatePicker from './ExamDatePicker';
import strings from './strings';

const ExamForm = ({header, lang, exam, today, onSaved}) => {
  const settings = useSettings();
  const update = useSettingsMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {
      level: exam?.level ?? getSelectedLevel(lang, settings),
      date: exam?.date > today ? exam.date : null,
    },
  });
  const date = useWatch({control, name: 'date'});
  const submitForm = handleSubmit(values =>
    update.mutate({[`${lang}Exam`]: values}, {onSuccess: onSaved}),
  );
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={date ? strings.formatCalculate(date) : strings.selectDate}
          disabled={!date}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }>
      <Card style={styles.levelCard}>
        <Text role="heading" variant="heading">
          {strings.levelQuestion}
        </Text>
        <Controller
          control={control}
          name="level"
          render={({field}) => (
            <ChipGroup
              label={strings.levelQuestion}
              options={LEVELS.map(value => ({
                value,
                label: formatLevel(lang, value),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        {lang === 'en' && (
          <Text variant="caption">{strings.englishLevelHint}</Text>
        )}
      </Card>
      <Card style={styles.dateCard}>
        <Text role="heading" variant="heading" style={styles.dateTitle}>
          {strings.dateQuestion}
        </Text>
        <Controller
          control={control}
          name="date"
          render={({field}) => (
            <ExamDatePicker
              value={field.value}
              minDate={addDays(today, 1)}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  levelCard: {gap: 8},
  dateCard: {paddingBottom: 8, paddingHorizontal: 4},
  dateTitle: {marginHorizontal: 12},
});

export default ExamForm;
