/** The category picker: a dialog that Android opens itself, or a wheel in a sheet. */
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SheetHeader } from '@/components/SheetHeader';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useServices } from '@/context/ServicesContext';
import { useShowSheet } from '@/context/SheetContext';
import { useTheme } from '@/context/ThemeContext';
import { CATEGORIES } from '@/domain/campaign';
import { SelectField } from './SelectField';

export function CategoryField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSheet = useShowSheet();
  const isDialog = useServices().pickers.presentation === 'dialog';
  const { value: category, onChange } = useController({ name: 'category' }).field;

  async function openSheet() {
    onChange((await showSheet(CategorySheet, { initialCategory: category })) ?? category);
  }

  return (
    <SelectField
      name="category"
      isDropdown
      icon={CATEGORY_ICONS[category]}
      text={t(`category.${category}`)}
      color={colors.categories[category].text}
      backgroundColor={colors.categories[category].tint}
      onPress={isDialog ? undefined : openSheet}
    >
      {isDialog && <CategoryPicker value={category} onChange={onChange} />}
    </SelectField>
  );
}

function CategoryPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { OptionPicker } = useServices().pickers;
  const options = CATEGORIES.map((name) => ({ value: name, label: t(`category.${name}`) }));

  return (
    <OptionPicker
      label={t('field.category')}
      options={options}
      value={value}
      colorScheme={colorScheme}
      onChange={onChange}
    />
  );
}

function CategorySheet({ initialCategory, onClose }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState(initialCategory);
  return (
    <>
      <SheetHeader title={t('field.category')} />
      <CategoryPicker value={category} onChange={setCategory} />
      <Button label={t('actions.done')} onPress={() => onClose(category)} />
    </>
  );
}
