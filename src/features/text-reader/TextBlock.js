import {memo} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Reading from '../../components/Reading';
import MarkedWord from './MarkedWord';
import strings from './strings';

const TEXT_SIZES = {zh: 24, en: 18};

const Token = ({lang, token, onSelectWord}) => {
  const {prefix, text, suffix, reading, status} = token;
  const size = TEXT_SIZES[lang];
  return (
    <View style={styles.token}>
      {prefix && (
        <MarkedWord size={size} style={styles.prefix}>
          {prefix}
        </MarkedWord>
      )}
      {status ? (
        <Pressable
          role="button"
          aria-label={`${text}: ${strings.statuses[status]}`}
          hitSlop={4}
          style={({pressed}) => [styles.word, pressed && styles.pressed]}
          onPress={() => onSelectWord(token)}>
          {lang === 'zh' && <Reading lang={lang} reading={reading} size={12} />}
          <MarkedWord status={status} size={size}>
            {text}
          </MarkedWord>
        </Pressable>
      ) : (
        <MarkedWord size={size}>{text}</MarkedWord>
      )}
      {suffix && (
        <MarkedWord size={size} style={styles.suffix}>
          {suffix}
        </MarkedWord>
      )}
    </View>
  );
};

const TextBlock = ({tokens, ...tokenProps}) => (
  <View style={styles.block}>
    {tokens.map((token, index) => (
      <Token key={index} token={token} {...tokenProps} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  block: {
    alignItems: 'flex-end',
    columnGap: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: 20,
    paddingHorizontal: 16,
    rowGap: 8,
  },
  token: {alignItems: 'flex-end', flexDirection: 'row', maxWidth: '100%'},
  word: {alignItems: 'center', flexShrink: 1},
  pressed: {opacity: 0.5},
  prefix: {marginRight: -3},
  suffix: {marginLeft: -3},
});

export default memo(TextBlock);
