import { createContext, use, useState } from 'react';
import { describeFailure } from './simulatorApi';

export interface Outcome {
  message: string;
  isFailure: boolean;
}

export const ReportOutcomeContext = createContext<(outcome: Outcome) => void>(
  () => {},
);

interface CommandButtonProps {
  label: string;
  /** Resolves to the message that reports its success. */
  runCommand: () => Promise<string>;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function CommandButton({
  label,
  runCommand,
  isPrimary,
  isDisabled,
}: CommandButtonProps) {
  const reportOutcome = use(ReportOutcomeContext);
  const [isRunning, setIsRunning] = useState(false);

  async function handleClick(): Promise<void> {
    setIsRunning(true);
    try {
      reportOutcome({ message: await runCommand(), isFailure: false });
    } catch (error) {
      reportOutcome({ message: describeFailure(error), isFailure: true });
    } finally {
      setIsRunning(false);
    }
  }

  return (
    <button
      className={isPrimary ? 'primary' : undefined}
      disabled={isDisabled || isRunning}
      onClick={handleClick}
    >
      {label}
    </button>
  );
}
