// Writing in a timeline.

export { useNoteCards } from './useNoteCards';
export { useWrite } from './useWrite';
