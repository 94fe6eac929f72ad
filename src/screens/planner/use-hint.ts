import { useEffect, useEffectEvent, useState } from 'react';
import { runSliced } from '@/device/run-sliced';
import { hasPlan } from '@/solver/answer';
import { solve } from '@/solver/solve';
import { applyMove, applyMoves } from '@/yard/rules';
import { samePosition } from '@/yard/state';
import type { Step } from '@/yard/step';
import type { Job } from '@/yard/target';

const POLISH_MS = 700;
const GIVE_UP_MS = 6000;

interface Hints {
  isThinking: boolean;
  ask(): void;
}

/** Hints follow one plan for as long as the user does, so they cannot lead round in circles. */
export function useHint(job: Job, onHint: (step: Step | undefined) => void): Hints {
  const [route, setRoute] = useState<{ job: Job; steps: Step[] }>();
  const [asked, setAsked] = useState<Job>();
  const isThinking = asked === job;
  const report = useEffectEvent(onHint);

  useEffect(() => {
    if (!isThinking) return;
    const began = performance.now();
    const cancel = runSliced(solve(job), ({ value, done }) => {
      if (!done && performance.now() - began < (hasPlan(value) ? POLISH_MS : GIVE_UP_MS)) return;
      cancel();
      setAsked(undefined);
      const steps = applyMoves(job.layout, job.rules, job.state, value.moves);
      setRoute({ job, steps });
      report(steps[0]);
    });
    return cancel;
  }, [job, isThinking]);

  function ask(): void {
    const holds =
      route?.job.layout === job.layout &&
      route.job.targets === job.targets &&
      route.job.rules === job.rules;
    const next = holds
      ? route.steps.filter((step) => samePosition(step.before, job.state)).pop()
      : undefined;
    // Made afresh, since the board knows the next step by the very state that it starts from.
    if (next) onHint(applyMove(job.layout, job.rules, job.state, next.move));
    else setAsked(job);
  }
  return { isThinking, ask };
}
