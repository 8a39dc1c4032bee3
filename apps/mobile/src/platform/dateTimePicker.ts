import type { LocalDate } from '@coached/domain/localDate';
import type { LocalDateTime } from '@coached/domain/zonedTime';

/** The system's picker dialog, open while it is mounted. It edits wall-clock values without a zone. */
export type DateTimePickerProps = {
  title: string;
  mode: 'date' | 'time';
  value: LocalDateTime;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (value: LocalDateTime) => void;
  onClose: () => void;
};
