import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Coordinates } from '../../domain/location/location';
import { getPinLocation } from '../../domain/map/guidance';
import { loadValidRecord } from '../../repositories/records/recordRepository';
import { GUIDANCE_TARGET_ENTRY } from '../../repositories/settings/deviceStateRepository';
import { useDeviceState } from '../settings/useDeviceState';

export type Guidance = ReturnType<typeof useGuidance>;

/** The one point that the map guides to, until the user stops or its record is deleted. */
export function useGuidance() {
  const { database } = useServices();
  const [storedTarget, setStoredTarget] = useDeviceState(GUIDANCE_TARGET_ENTRY);
  const recordId =
    storedTarget && 'recordId' in storedTarget ? storedTarget.recordId : null;
  const { data, isPending } = useQuery({
    queryKey: ['guidanceRecord', recordId],
    queryFn: recordId ? () => loadValidRecord(database, recordId) : skipToken,
  });

  const record = data?.record;

  function resolveTarget(): Coordinates | null | undefined {
    if (!storedTarget || 'lat' in storedTarget) {
      return storedTarget;
    }
    if (isPending) {
      return undefined;
    }
    return record ? getPinLocation(record, storedTarget.isRelease) : null;
  }

  const target = resolveTarget();
  const stopGuidance = () => setStoredTarget(null);
  const isTargetMissing = recordId !== null && target === null;
  const handleMissingTarget = useEffectEvent(stopGuidance);
  useEffect(() => {
    if (isTargetMissing) {
      handleMissingTarget();
    }
  }, [isTargetMissing]);

  return {
    /** Undefined while it loads. */
    target,
    record,
    startGuidance: setStoredTarget,
    stopGuidance,
  };
}
