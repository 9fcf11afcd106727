import { messageInputSchema } from '@jekpas/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COLORS, MAX_FONT_SCALE } from '../../constants/theme';
import { useDescribeFieldError } from '../../hooks/useDescribeError';

interface ComposerProps {
  draft: string;
  quickReplies: string[];
  isEnabled: boolean;
  onDraftChange: (draft: string) => void;
  onSend: (text: string) => void;
}

export function Composer({
  draft,
  quickReplies,
  isEnabled,
  onDraftChange,
  onSend,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const describeFieldError = useDescribeFieldError();
  const { data: text, error } = messageInputSchema.shape.text.safeParse(draft);
  const isBlank = draft.trim() === '';
  const canSend = isEnabled && text !== undefined;

  function sendDraft(): void {
    if (!text) return;
    onSend(text);
    onDraftChange('');
  }

  return (
    <View className="gap-2">
      {isEnabled && isBlank && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4 py-1"
        >
          {quickReplies.map((reply) => (
            <Chip key={reply} label={reply} onPress={() => onSend(reply)} />
          ))}
        </ScrollView>
      )}
      {!isBlank && <FieldError message={describeFieldError(error?.issues[0])} />}
      <View className="flex-row items-end gap-2.5">
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          value={draft}
          onChangeText={onDraftChange}
          multiline
          className={`max-h-32 min-h-12 flex-1 rounded-card border border-outline bg-white px-4 py-3 font-medium text-[15px] text-ink ${isBlank ? 'h-12' : ''}`}
          placeholderTextColor={COLORS.placeholder}
          cursorColor={COLORS.ink}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={sendDraft}
          className={`h-12 w-12 items-center justify-center rounded-full ${canSend ? 'bg-brand' : 'bg-border'}`}
        >
          <Icon name="send" color={canSend ? 'ink' : 'muted'} />
        </Touchable>
      </View>
    </View>
  );
}
