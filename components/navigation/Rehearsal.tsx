import { useEffect, useState } from 'react';

const STEPS = 5;

function Part({ step }: { step: number }) {
  useEffect(() => () => undefined, [step]);
  return <b title={step % 2 ? 'odd' : undefined}>{step}</b>;
}

/**
 * Makes each kind of change to the page once, unseen, at launch. A browser optimises React for the kinds that it
 * has met, and a new one undoes that at each of the tree's 200 levels, which would slow the first tap or key.
 */
export function Rehearsal() {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step < STEPS) queueMicrotask(() => setStep(step + 1));
  }, [step]);
  if (step === STEPS) return null;
  return (
    <span hidden>{step === 0 ? step : [step, step < STEPS - 1 && <Part key="part" step={step} />]}</span>
  );
}
