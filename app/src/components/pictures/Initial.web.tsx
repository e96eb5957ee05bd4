// The letter in an avatar, drawn by the style sheet so that it is no part of the text beside it.

type Props = { letter: string; size: number; color: string };

export function Initial({ letter, size, color }: Props) {
  return <span data-initial={letter} style={{ color, fontSize: size }} />;
}
