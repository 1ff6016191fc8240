import type { ReactElement } from 'react';

interface TextScreenProps {
  title?: string;
  value: string;
  details?: string[];
  color?: string;
}

/** `mm:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutesAndSeconds = new Date(durationSec * 1000).toISOString().slice(14, 19);
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

export function TextScreen({ title, value, details = [], color }: TextScreenProps): ReactElement {
  return (
    <>
      <span>{title}</span>
      <strong className={value.length > 6 ? 'long' : undefined} style={{ color }}>
        {value}
      </strong>
      {details.map(detail => (
        <span key={detail} className="detail">
          {detail}
        </span>
      ))}
    </>
  );
}
