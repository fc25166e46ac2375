import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { openExternalUrl } from '../../ui/external-url.ts';
import { Row } from '../../ui/stack.tsx';
import { useAppTheme } from '../../ui/theme.ts';

const CHANNELS = {
  call: {
    verb: 'Call',
    icon: Phone,
    addressField: 'phone',
    toUrl: (phone: string): string => `tel:${phone}`,
  },
  message: {
    verb: 'Message',
    icon: MessageSquareText,
    addressField: 'phone',
    toUrl: (phone: string): string => `sms:${phone}`,
  },
  whatsApp: {
    verb: 'WhatsApp',
    icon: MessageCircle,
    addressField: 'phone',
    toUrl: (phone: string): string => `https://wa.me/${phone.slice(1)}`,
  },
  email: {
    verb: 'E-mail',
    icon: Mail,
    addressField: 'email',
    toUrl: (email: string): string => `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
  },
} as const;

interface ContactButtonsProps {
  name: string;
  addresses: { phone?: string | null; email?: string | null };
  channels: (keyof typeof CHANNELS)[];
}

/** One button for each of `channels` that has an address. */
export function ContactButtons({ name, addresses, channels }: ContactButtonsProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row gap={0} style={{ paddingRight: 4 }}>
      {channels.map((channel) => {
        const { verb, icon, addressField, toUrl } = CHANNELS[channel];
        const address = addresses[addressField];
        return address ? (
          <IconButton
            key={channel}
            label={`${verb} ${name}`}
            icon={icon}
            color={colors.onSurfaceVariant}
            onPress={() => openExternalUrl(toUrl(address))}
          />
        ) : null;
      })}
    </Row>
  );
}
