// Drags a row by its handle, scrolling the list when the row nears an edge.

import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  type FlatList,
  type FlatListProps,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { dropAt, ROW_HEIGHT, type Move, type Row } from './arrangement';

const EDGE = 40;
const FASTEST_SCROLL = 14;

type Grip = { row: Row; pageY: number; scroll: number; moved: number };

export function useDrag(rows: Row[], onDrop: (move: Move) => void) {
  const list = useRef<FlatList<Row>>(null);
  const frame = useRef({ scroll: 0, height: 0, contentHeight: 0 });
  const touched = useRef<Row>(undefined);
  const grip = useRef<Grip>(undefined);
  const [dragged, setDragged] = useState<Row>();
  /** Both from the top of what is in view. */
  const [rowTop] = useState(() => new Animated.Value(0));
  const [lineTop] = useState(() => new Animated.Value(0));

  const topOf = ({ row, scroll, moved }: Grip) => row.top - scroll + moved;
  const dropOf = ({ row, scroll, moved }: Grip) =>
    dropAt(rows, row, moved + frame.current.scroll - scroll);

  useEffect(() => {
    if (!dragged) return;
    let request = requestAnimationFrame(function follow() {
      request = requestAnimationFrame(follow);
      if (!grip.current) return;
      const { scroll, height, contentHeight } = frame.current;
      const top = topOf(grip.current);
      // Only the way that it is being dragged: a row picked up near an edge must stay put.
      const past =
        grip.current.moved < 0
          ? Math.min(0, top - EDGE)
          : Math.max(0, Math.min(grip.current.moved, top + ROW_HEIGHT + EDGE - height));
      const step = Math.max(-FASTEST_SCROLL, Math.min(FASTEST_SCROLL, past / 4));
      const offset = Math.max(0, Math.min(contentHeight - height, scroll + step));
      if (step !== 0 && offset !== scroll) {
        frame.current.scroll = offset;
        list.current?.scrollToOffset({ offset, animated: false });
      }
      rowTop.setValue(Math.max(0, Math.min(height - ROW_HEIGHT, top)));
      lineTop.setValue((dropOf(grip.current)?.y ?? -ROW_HEIGHT) - frame.current.scroll);
    });
    return () => cancelAnimationFrame(request);
  });

  function letGo() {
    touched.current = grip.current = undefined;
    setDragged(undefined);
  }

  /** The view around the list takes the gesture, since that is what stops a phone's own scrolling. */
  const areaProps: ViewProps = {
    onLayout: ({ nativeEvent }) => (frame.current.height = nativeEvent.layout.height),
    onStartShouldSetResponder: () => !!touched.current,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageY } }: GestureResponderEvent) {
      const row = touched.current;
      if (!row) return;
      grip.current = { row, pageY, scroll: frame.current.scroll, moved: 0 };
      rowTop.setValue(topOf(grip.current));
      lineTop.setValue(-ROW_HEIGHT);
      setDragged(row);
      // On Android, true keeps native views from taking the gesture.
      return true;
    },
    onResponderMove({ nativeEvent }) {
      if (grip.current) grip.current.moved = nativeEvent.pageY - grip.current.pageY;
    },
    onResponderRelease() {
      const drop = grip.current && dropOf(grip.current);
      letGo();
      if (drop) onDrop(drop.move);
    },
    onResponderTerminate: letGo,
  };

  const listProps: Partial<FlatListProps<Row>> = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (frame.current.scroll = nativeEvent.contentOffset.y),
    onContentSizeChange: (_, height) => (frame.current.contentHeight = height),
  };

  const handleProps = (row: Row): ViewProps => ({
    onStartShouldSetResponder() {
      touched.current = row;
      return false;
    },
  });

  return { list, dragged, rowTop, lineTop, areaProps, listProps, handleProps };
}
