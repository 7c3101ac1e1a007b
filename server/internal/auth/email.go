package auth

import (
	"net/mail"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// maxEmailBytes is the limit of RFC 5321.
const maxEmailBytes = 254

// NormalizeEmail returns the form of input that identifies an account and
// receives its codes. It reports false unless input is one bare address.
func NormalizeEmail(input string) (string, bool) {
	email := norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
	parsed, err := mail.ParseAddress(email)
	return email, err == nil && parsed.Address == email && len(email) <= maxEmailBytes
}
