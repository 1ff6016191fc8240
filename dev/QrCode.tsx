import { toDataURL } from 'qrcode';
import { useEffect, useState, type ReactElement } from 'react';

interface QrCodeProps {
  text: string;
  label: string;
}

export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const [imageUrl, setImageUrl] = useState<string>();

  useEffect(() => {
    void toDataURL(text, { margin: 2, scale: 12 }).then(setImageUrl);
  }, [text]);

  return <img src={imageUrl} alt={label} />;
}
