import type { ReactElement } from 'react';

interface TextScreenProps {
  title?: string;
  value: string;
  details?: string[];
  color?: string;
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
