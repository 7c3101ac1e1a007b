package music

import "errors"

// InputError is a conversion failure caused by the input file, so a retry would
// fail again. Its value is the API's errorCode.
type InputError string

// The input errors. Wrap them with %w to add detail.
const (
	ErrUnreadable InputError = "unreadable"
	ErrTooLong    InputError = "too_long"
	ErrNoNotes    InputError = "no_notes"
)

func (e InputError) Error() string {
	return string(e)
}

// GetErrorCode returns the errorCode of the InputError that err wraps, if any.
func GetErrorCode(err error) (code string, ok bool) {
	inputError, ok := errors.AsType[InputError](err)
	return string(inputError), ok
}
