import { sumBy } from 'es-toolkit/math';
import { useEffect, useRef, type ReactElement } from 'react';

import { LED_COUNT, type PatternStep } from '../../../src/contracts/deviceState';
import type { DisplaySnapshot } from '../control/relaySnapshot';

/** A `fade` step blends from its own colours to those of the next step. */
function animateLed(led: Element, ledIndex: number, steps: PatternStep[]): Animation {
  const duration = sumBy(steps, step => step.durationMs);
  const keyframes = [...steps, ...steps.slice(0, 1)].map((step, stepIndex) => ({
    color: step.colors[ledIndex],
    offset: sumBy(steps.slice(0, stepIndex), earlierStep => earlierStep.durationMs) / duration,
    easing: step.transition === 'fade' ? 'linear' : 'step-end',
  }));
  const animation = led.animate(keyframes, { duration, iterations: Infinity });
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) {
    animation.pause();
  }
  return animation;
}

export function LedStrip({ display }: { display: DisplaySnapshot }): ReactElement {
  const { ledColor, patternSteps, state } = display;
  const stripRef = useRef<HTMLDivElement>(null);
  // Each poll yields a new array; comparing its JSON keeps the animation from restarting.
  const stepsJson = JSON.stringify(ledColor === null ? patternSteps : null);

  useEffect(() => {
    const steps: PatternStep[] | null = JSON.parse(stepsJson);
    if (steps === null || stripRef.current === null) {
      return undefined;
    }
    const leds = [...stripRef.current.children];
    const animations = leds.map((led, ledIndex) => animateLed(led, ledIndex, steps));
    return () => animations.forEach(animation => animation.cancel());
  }, [stepsJson]);

  return (
    <div
      ref={stripRef}
      className="leds"
      role="img"
      aria-label={`LEDs: ${ledColor ?? state.ledState.patternId}`}
      style={{ color: ledColor ?? undefined, opacity: Math.sqrt(state.ledBrightness / 100) }}
    >
      {Array.from({ length: LED_COUNT }, (_, ledIndex) => (
        <span key={ledIndex} />
      ))}
    </div>
  );
}
