// Package auth implements sign-in codes, guest accounts and sessions.
package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"fermata/server/internal/mail"
	"fermata/server/internal/store"
)

const (
	codeLifetime   = 10 * time.Minute
	codeValueCount = 1_000_000
)

var (
	// ErrInvalidCode reports a code that is incorrect, expired, used or out of attempts.
	ErrInvalidCode = errors.New("code is incorrect or expired")
	// ErrUnauthorized reports a token that is malformed, expired or revoked.
	ErrUnauthorized = errors.New("token is missing, invalid, expired or revoked")
)

// Service authenticates users. Its email arguments are results of NormalizeEmail.
type Service struct {
	store      *store.Store
	sender     *mail.Sender
	signingKey []byte
	now        func() time.Time
}

// NewService returns a Service that reads the time from now.
func NewService(database *store.Store, sender *mail.Sender, signingKey string, now func() time.Time) *Service {
	return &Service{store: database, sender: sender, signingKey: []byte(signingKey), now: now}
}

// CreateGuest creates an anonymous account and its session.
func (s *Service) CreateGuest(ctx context.Context) (Tokens, error) {
	token := createRefreshToken()
	if err := s.store.CreateGuest(ctx, s.createSession(token)); err != nil {
		return Tokens{}, fmt.Errorf("create guest: %w", err)
	}
	return s.issueTokens(token, nil)
}

// SendCode emails a new code, which invalidates the previous one.
func (s *Service) SendCode(ctx context.Context, email string) error {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.store.SaveCode(ctx, store.SignInCode{
		Email:     email,
		CodeHash:  s.hashCode(email, code),
		ExpiresAt: s.now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("save code: %w", err)
	}
	return s.sender.SendCode(ctx, email, code, codeLifetime)
}

// VerifyCode exchanges a code for a session. If guestID is a guest account, the
// account of email adopts its files.
func (s *Service) VerifyCode(ctx context.Context, email, code, guestID string) (Tokens, error) {
	token := createRefreshToken()
	err := s.store.RedeemCode(ctx, store.SignIn{
		Email:    email,
		CodeHash: s.hashCode(email, code),
		Now:      s.now(),
		Session:  s.createSession(token),
		GuestID:  guestID,
	})
	if err != nil {
		return Tokens{}, replaceNotFound(err, ErrInvalidCode)
	}
	return s.issueTokens(token, &email)
}

// RefreshSession rotates a refresh token. The presented token stays valid until
// its successor is used.
func (s *Service) RefreshSession(ctx context.Context, presentedToken string) (Tokens, error) {
	token := refreshToken(presentedToken)
	nextToken := s.deriveNextToken(token)
	account, err := s.store.RotateSession(ctx, store.Rotation{
		SessionID:     token.getSessionID(),
		PresentedHash: token.computeHash(),
		NextHash:      nextToken.computeHash(),
		Now:           s.now(),
		ExpiresAt:     s.now().Add(sessionLifetime),
	})
	if err != nil {
		return Tokens{}, replaceNotFound(err, ErrUnauthorized)
	}
	return s.issueTokens(nextToken, account.Email)
}

// SignOut revokes the session of a refresh token. An unknown token is not an error.
func (s *Service) SignOut(ctx context.Context, presentedToken string) error {
	token := refreshToken(presentedToken)
	return s.store.DeleteSession(ctx, token.getSessionID(), token.computeHash())
}

// Authenticate returns the account of an access token whose session still exists.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (accountID string, err error) {
	sessionID, err := s.ParseAccessToken(accessToken)
	if err != nil {
		return "", err
	}
	accountID, err = s.store.GetSessionAccountID(ctx, sessionID)
	return accountID, replaceNotFound(err, ErrUnauthorized)
}

func (s *Service) hashCode(email, code string) []byte {
	return s.computeMAC("sign-in-code", email, code)
}

func replaceNotFound(err, replacement error) error {
	if errors.Is(err, store.ErrNotFound) {
		return replacement
	}
	return err
}
