import {useSettings, useSettingsMutation} from '../../hooks/useSettings';
import ModalRow from './ModalRow';
import {SETTING_FIELDS} from './settingFields';
import SettingSheet from './SettingSheet';
import strings from './strings';

const SettingRow = ({name}) => {
  const {icon, color, formatValue} = SETTING_FIELDS[name];
  const value = useSettings()[name];
  const settingsUpdate = useSettingsMutation();
  return (
    <ModalRow
      icon={icon}
      color={color}
      title={strings.settingTitles[name]}
      description={formatValue(value)}
      renderModal={closeModal => (
        <SettingSheet
          name={name}
          initialValue={value}
          onSave={nextValue => settingsUpdate.mutate({[name]: nextValue})}
          onDismiss={closeModal}
        />
      )}
    />
  );
};

export default SettingRow;
