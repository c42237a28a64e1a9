import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_QUESTION_LENGTH } from '@/domain/chat/types';

const COUNTER_THRESHOLD = 400;

interface ComposerProps {
  text: string;
  isOnline: boolean;
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onSend: (question: string) => void;
}

export function Composer({ text, isOnline, isBusy, onChangeText, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const question = text.trim();
  const limit = { length: question.length, maxLength: MAX_QUESTION_LENGTH };
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = isOnline && !isBusy && !isTooLong;
  const restingBorderClassName = isFocused ? 'border-primary' : 'border-border';

  function sendQuestion(): void {
    if (canSend && question) onSend(question);
  }

  return (
    <View className="gap-1.5">
      {!isOnline && (
        <View role="status" aria-live="polite" className="flex-row items-center gap-1.5 pl-1">
          <Icon name="cloud-offline-outline" size={15} color="muted" />
          <Text variant="caption" color="muted" className="flex-1">
            {t('chat.offline')}
          </Text>
        </View>
      )}
      {isTooLong && <FieldError message={t('chat.tooLong', limit)} />}
      {!isTooLong && question.length >= COUNTER_THRESHOLD && (
        <Text variant="caption" color="muted" className="pl-1">
          {t('chat.characterCount', limit)}
        </Text>
      )}
      <View className="flex-row items-center gap-2">
        <View
          className={`min-h-field flex-1 flex-row rounded-full border px-4 ${isOnline ? 'bg-card' : 'bg-inset'} ${isTooLong ? 'border-danger' : restingBorderClassName}`}
        >
          <TextInput
            aria-label={t('chat.placeholder')}
            aria-disabled={!isOnline}
            placeholder={t('chat.placeholder')}
            value={text}
            readOnly={!isOnline}
            returnKeyType="send"
            onChangeText={onChangeText}
            onSubmitEditing={sendQuestion}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          isDisabled={!canSend}
          onPress={sendQuestion}
        />
      </View>
    </View>
  );
}
