// Turns fingers on the stage into movement: swipe, pull down to close, pinch, pan and taps.

import { Animated, Easing, type GestureResponderEvent, type ViewProps } from 'react-native';
import { doubleTapped, UNZOOMED, zoomed, type Point, type Size, type Zoom } from './zoom';

export type Scene = {
  stage: Size;
  photo: Size;
  /** Where the photo stands on the strip, in widths of the stage. */
  slot: number;
  canStep: (by: number) => boolean;
  onStep: (by: number) => void;
  onTap: () => void;
  onClose: () => void;
};

/** The fingers as one: their middle, and how far apart they are. */
type Grip = Point & { spread: number; fingers: number; time: number };

const TAP_SLOP = 10;
const DOUBLE_TAP_MS = 280;
const SWIPE_SHARE = 0.2;
const FLICK_PER_MS = 0.4;
const CLOSE_DISTANCE = 120;
const EDGE_DRAG = 0.3;
const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver: false };

function gripOf({ nativeEvent }: GestureResponderEvent, stage: Size): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX - stage.width) / 2,
    y: (first.pageY + second.pageY - stage.height) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1,
    fingers: nativeEvent.touches.length,
    time: nativeEvent.timestamp,
  };
}

export type Motion = ReturnType<typeof createMotion>;

export function createMotion(firstScene: Scene) {
  const values = {
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    scale: new Animated.Value(1),
    strip: new Animated.Value(0),
    pull: new Animated.Value(0),
  };
  let scene = firstScene;
  let zoom = UNZOOMED;
  let drag: { from: Grip; to: Grip; zoom: Zoom; kind?: 'zoom' | 'swipe' | 'pull' } | undefined;
  let pendingTap: ReturnType<typeof setTimeout> | undefined;

  function move(name: keyof typeof values, toValue: number, gliding = false) {
    if (gliding) Animated.timing(values[name], { ...GLIDE, toValue }).start();
    else values[name].setValue(toValue);
  }
  function setZoom(next: Zoom, gliding = false) {
    zoom = next;
    for (const name of ['x', 'y', 'scale'] as const) move(name, next[name], gliding);
  }
  const restingStrip = () => -scene.slot * scene.stage.width;
  function rest() {
    drag = undefined;
    move('strip', restingStrip(), true);
    move('pull', 0, true);
  }

  function onMove(event: GestureResponderEvent) {
    const to = gripOf(event, scene.stage);
    if (!drag) return;
    // A finger that joins or leaves moves the middle, so the gesture starts afresh from there.
    if (to.fingers !== drag.from.fingers) {
      rest();
      drag = { from: to, to, zoom, kind: 'zoom' };
    }
    drag.to = to;
    const { from } = drag;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    if (!drag.kind && to.fingers === 1 && Math.hypot(dx, dy) < TAP_SLOP) return;
    const sideways = Math.abs(dx) > Math.abs(dy);
    drag.kind ??= zoom.scale > 1 || to.fingers > 1 ? 'zoom' : sideways ? 'swipe' : 'pull';

    if (drag.kind === 'pull') move('pull', Math.max(0, dy));
    else if (drag.kind === 'swipe')
      move('strip', restingStrip() + dx * (scene.canStep(-Math.sign(dx)) ? 1 : EDGE_DRAG));
    else
      setZoom(
        zoomed(drag.zoom, { from, to, by: to.spread / from.spread }, scene.photo, scene.stage),
      );
  }

  function tap(at: Point) {
    const second = pendingTap !== undefined;
    clearTimeout(pendingTap);
    pendingTap = undefined;
    if (second) return setZoom(doubleTapped(zoom, at, scene.photo, scene.stage), true);
    pendingTap = setTimeout(() => {
      pendingTap = undefined;
      scene.onTap();
    }, DOUBLE_TAP_MS);
  }

  function onRelease() {
    if (!drag) return;
    const { from, to, kind } = drag;
    if (kind === 'pull' && to.y - from.y > CLOSE_DISTANCE) return scene.onClose();
    rest();
    if (!kind) return tap(from);
    const distance = Math.abs(to.x - from.x);
    const meant =
      distance > scene.stage.width * SWIPE_SHARE || distance / (to.time - from.time) > FLICK_PER_MS;
    if (kind === 'swipe' && meant) scene.onStep(Math.sign(from.x - to.x));
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const from = gripOf(event, scene.stage);
      drag = { from, to: from, zoom };
    },
    onResponderMove: onMove,
    onResponderRelease: onRelease,
    onResponderTerminate: rest,
  };

  return {
    values,
    handlers,
    /** Call after each render. */
    show(next: Scene) {
      const before = scene;
      scene = next;
      const resized = next.stage.width !== before.stage.width;
      if (resized || next.slot !== before.slot) move('strip', restingStrip(), !resized);
    },
    unzoom: () => setZoom(UNZOOMED),
    zoomBy(by: number, page?: Point) {
      const { width, height } = scene.stage;
      const at = page ? { x: page.x - width / 2, y: page.y - height / 2 } : UNZOOMED;
      setZoom(zoomed(zoom, { from: at, to: at, by }, scene.photo, scene.stage), !page);
    },
  };
}
