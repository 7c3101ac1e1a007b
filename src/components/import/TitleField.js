import { MAX_TITLE_LENGTH } from '../../services/songs/songFormat';
import TextField from '../TextField';

export default function TitleField(fieldProps) {
  return (
    <TextField
      label="Title"
      placeholder="What is this song called?"
      maxLength={MAX_TITLE_LENGTH}
      autoCapitalize="sentences"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
