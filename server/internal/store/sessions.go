package store

import (
	"context"
	"time"
)

// Session is one device's sign-in. Deleting it revokes its access and refresh tokens.
type Session struct {
	ID                string
	AccountID         string
	TokenHash         []byte
	PreviousTokenHash []byte
	ExpiresAt         time.Time
}

// Rotation replaces the refresh token of SessionID.
type Rotation struct {
	SessionID     string
	PresentedHash []byte
	NextHash      []byte
	Now           time.Time
	ExpiresAt     time.Time
}

const matchesEitherHash = "id = ? AND ? IN (token_hash, previous_token_hash)"

// GetSessionAccountID returns the account that owns a session.
func (s *Store) GetSessionAccountID(ctx context.Context, sessionID string) (accountID string, err error) {
	result := s.db.WithContext(ctx).Raw("SELECT account_id FROM sessions WHERE id = ?", sessionID).Scan(&accountID)
	return accountID, requireRow(result)
}

// RotateSession applies rotation if PresentedHash is the session's current or
// previous token, and returns the session's account.
func (s *Store) RotateSession(ctx context.Context, rotation Rotation) (account Account, err error) {
	db := s.db.WithContext(ctx)
	err = requireRow(db.Model(&Session{}).
		Where(matchesEitherHash, rotation.SessionID, rotation.PresentedHash).
		Where("expires_at > ?", rotation.Now).
		Updates(Session{TokenHash: rotation.NextHash, PreviousTokenHash: rotation.PresentedHash, ExpiresAt: rotation.ExpiresAt}))
	if err == nil {
		err = db.Take(&account, "id = (SELECT account_id FROM sessions WHERE sessions.id = ?)", rotation.SessionID).Error
	}
	return account, err
}

// DeleteSession deletes the session if tokenHash is its current or previous token.
func (s *Store) DeleteSession(ctx context.Context, sessionID string, tokenHash []byte) error {
	return s.db.WithContext(ctx).Delete(&Session{}, matchesEitherHash, sessionID, tokenHash).Error
}
