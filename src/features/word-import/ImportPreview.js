import {useState} from 'react';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import SegmentedControl from '../../components/SegmentedControl';
import Tag from '../../components/Tag';
import VirtualListCard from '../../components/VirtualListCard';
import WordRow from '../../components/WordRow';
import strings from './strings';

const MAX_EXCERPT_LENGTH = 60;

const renderItem = item => <WordRow item={item} />;

const renderSkippedRow = ({lineNumber, text, cause}) => (
  <ListRow
    title={text.slice(0, MAX_EXCERPT_LENGTH)}
    description={strings.skipCauses[cause]}>
    {lineNumber && (
      <Tag
        label={strings.formatLineNumber(lineNumber)}
        background="errorSurface"
        color="error"
      />
    )}
  </ListRow>
);

const ImportPreview = ({preview: {items, skippedRows}}) => {
  const [tab, setTab] = useState(items.length > 0 ? 'items' : 'skippedRows');
  return (
    <>
      {items.length === 0 && (
        <Banner
          isError
          icon="alert-circle-outline"
          message={strings.noWordsTitle}
        />
      )}
      {items.length > 0 && skippedRows.length > 0 && (
        <SegmentedControl
          options={[
            {value: 'items', label: strings.formatWordsTab(items.length)},
            {
              value: 'skippedRows',
              label: strings.formatSkippedTab(skippedRows.length),
            },
          ]}
          value={tab}
          onChange={setTab}
        />
      )}
      <VirtualListCard
        key={tab}
        rows={tab === 'items' ? items : skippedRows}
        renderRow={tab === 'items' ? renderItem : renderSkippedRow}
        keyExtractor={(_, index) => String(index)}
      />
    </>
  );
};

export default ImportPreview;
