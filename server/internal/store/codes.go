package store

import (
	"context"
	"crypto/hmac"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxCodeAttempts = 5

// SignInCode is the latest code that was sent to Email.
type SignInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SignIn is an attempt to exchange a code for Session.
type SignIn struct {
	Email    string
	CodeHash []byte
	Now      time.Time
	Session  Session
	// GuestID is the account whose files are adopted, or empty.
	GuestID string
}

// SaveCode stores code, replacing any earlier code for the same address.
func (s *Store) SaveCode(ctx context.Context, code SignInCode) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error
}

// RedeemCode consumes the code, creates the account if necessary, and creates the
// session. It returns ErrNotFound if the code is incorrect, expired or out of attempts.
func (s *Store) RedeemCode(ctx context.Context, signIn SignIn) error {
	isCorrect := false
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		var code SignInCode
		err := tx.Clauses(forUpdate).
			Take(&code, "email = ? AND expires_at > ? AND attempt_count < ?", signIn.Email, signIn.Now, maxCodeAttempts).Error
		if err != nil {
			return err
		}
		if isCorrect = hmac.Equal(code.CodeHash, signIn.CodeHash); !isCorrect {
			return tx.Model(&code).Update("attempt_count", code.AttemptCount+1).Error
		}
		if err := tx.Delete(&code).Error; err != nil {
			return err
		}
		account, err := findOrCreateAccount(tx, signIn.Email)
		if err != nil {
			return err
		}
		if err := adoptGuest(tx, signIn.GuestID, account.ID); err != nil {
			return err
		}
		signIn.Session.AccountID = account.ID
		return tx.Create(&signIn.Session).Error
	})
	if err == nil && !isCorrect {
		return ErrNotFound
	}
	return err
}
