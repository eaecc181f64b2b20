import {hashKey} from '@tanstack/react-query';
import {listDeckSummaries} from '../../db/decks';
import {formatLevel} from '../../domain/levels';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import strings from './strings';

/** Both screens share this query, so opening a deck does not count its cards again. */
export const useDeckSummaries = () =>
  useLocalQuery(['deckSummaries'], listDeckSummaries);

export const getDeckKey = deck => hashKey([deck]);

export const getDeckTitle = ({deck, group}) => {
  if (group) {
    return group.name;
  }
  return deck.isOwnWords
    ? strings.ownWords
    : formatLevel(deck.lang, deck.level);
};

export const countStartedCards = counts =>
  counts.learning + counts.review + counts.known;
