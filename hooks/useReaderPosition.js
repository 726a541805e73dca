import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getViewKey, useReadingStore } from '../stores/readingStore';
import { showToast } from '../stores/toastStore';
import {
  getPagePosition,
  getRowPosition,
  resolveLocation,
  resolveView,
  toView,
} from '../utils/readerPositions';
import { applyView } from './useReadingSync';

const SAVE_DELAY_MS = 600;

const hasLocation = ({ page, sectionId, sectionKey, sectionRef }) =>
  Boolean(page || sectionId || sectionKey || sectionRef);

/** This device's view is the more exact one, and gives way when another device has read on. */
function getLastView({ id, lastView }) {
  const { views, pendingChanges } = useReadingStore.getState();
  const localView = views[id];
  const isUnsent = pendingChanges.some(({ key }) => key === getViewKey(id));
  const isSamePage =
    localView?.revisionId === lastView?.revisionId && localView?.page === lastView?.page;
  return isUnsent || isSamePage || !lastView ? localView : lastView;
}

function resolveParams(document, content, params) {
  if (!hasLocation(params)) {
    const lastView = getLastView(document);
    return (lastView && resolveView(content, lastView)) ?? getPagePosition(content, 1);
  }
  const position = resolveLocation(content, params);
  if (!position) return { ...getPagePosition(content, 1), isSectionMissing: true };
  return { ...position, isMarked: params.blockIndex !== undefined || Boolean(params.paragraph) };
}

/** Stores the position and shows it in the URL: on opening, when scrolling rests and on leaving. */
function useSavedPosition(content, position, onSave) {
  const queryClient = useQueryClient();
  const savedPositionRef = useRef(null);

  const savePosition = useEffectEvent(({ isLeaving }) => {
    if (savedPositionRef.current === position) return;
    savedPositionRef.current = position;
    const view = { ...toView(content, position), viewedAt: new Date().toISOString() };
    useReadingStore.getState().recordView(view);
    applyView(queryClient, view);
    if (!isLeaving) onSave(view);
  });

  useEffect(() => {
    savePosition({ isLeaving: false });
    return () => savePosition({ isLeaving: true });
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => savePosition({ isLeaving: false }), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [position]);
}

/**
 * `position` follows the scrolling, which the views report. `target` is where the last jump went:
 * it is a new object for each jump, so that a second jump to the same page also moves the view.
 */
export function useReaderPosition(document, content, params) {
  const navigation = useNavigation();
  const [{ target, position }, setState] = useState(() => {
    const initialPosition = resolveParams(document, content, params);
    return { target: initialPosition, position: initialPosition };
  });
  const handledParamsRef = useRef(params);

  const jumpTo = useCallback((destination) => {
    const nextPosition = { ...destination };
    setState({ target: nextPosition, position: nextPosition });
  }, []);

  // Back at the jump's page or row, the jump's position is the more exact one.
  const reportScroll = useCallback((field, value, getPosition) => {
    setState((state) => {
      if (state.position[field] === value) return state;
      return { ...state, position: state.target[field] === value ? state.target : getPosition() };
    });
  }, []);
  const reportPage = useCallback(
    (page) => reportScroll('page', page, () => getPagePosition(content, page)),
    [content, reportScroll],
  );
  const reportRow = useCallback(
    (rowIndex) => reportScroll('rowIndex', rowIndex, () => getRowPosition(content, rowIndex)),
    [content, reportScroll],
  );

  useSavedPosition(content, position, ({ documentId, revisionId, page }) => {
    // The revision in the params keeps it open when a newer one arrives or the connection returns.
    handledParamsRef.current = { documentId, revisionId, page };
    navigation.replaceParams(handledParamsRef.current);
  });

  const openParams = useEffectEvent(() => jumpTo(resolveParams(document, content, params)));
  const initialParamsRef = useRef(params);
  useEffect(() => {
    if (params !== initialParamsRef.current && params !== handledParamsRef.current) openParams();
  }, [params]);

  const reportMissingSection = useEffectEvent(() =>
    showToast(
      `${params.sectionRef ?? 'That rule'} is not in the ${content.revision.label} revision`,
    ),
  );
  useEffect(() => {
    if (target.isSectionMissing) reportMissingSection();
  }, [target]);

  return { target, position, jumpTo, reportPage, reportRow };
}
