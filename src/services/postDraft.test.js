import {loadPostDraft, savePostDraft} from './postDraft';

test('a draft stored without an id keeps its content and gets one', async () => {
  const draft = {text: 'Шинэ үг сурлаа.', attachment: {cardId: 'zh00001'}};
  await savePostDraft('user', draft);
  expect(await loadPostDraft('user')).toEqual({
    ...draft,
    id: expect.any(String),
  });
});
