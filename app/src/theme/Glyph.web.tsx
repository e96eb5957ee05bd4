// Paper's icon in the browser. The build's style sheet gives each `data-icon` its glyph.

type Props = { name: string; color?: string; size: number; testID?: string };

export default function Glyph({ name, color, size, testID }: Props) {
  return (
    <span
      aria-hidden
      data-icon={name}
      data-testid={testID}
      style={{ color, fontSize: size, lineHeight: 1, flex: 'none', pointerEvents: 'none' }}
    />
  );
}
