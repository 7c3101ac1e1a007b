package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// minAbandonedGuestAge protects a guest whose session commits during the deletion.
const minAbandonedGuestAge = time.Minute

// Account owns sessions and files. Email is nil for a guest.
type Account struct {
	ID        string
	Email     *string
	CreatedAt time.Time
}

// CreateGuest creates an anonymous account with session as its first session.
func (s *Store) CreateGuest(ctx context.Context, session Session) error {
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		session.AccountID = uuid.NewString()
		if err := tx.Create(&Account{ID: session.AccountID}).Error; err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
}

// DeleteAccount deletes an account with all its rows, and returns the deleted files.
func (s *Store) DeleteAccount(ctx context.Context, accountID string) (files []File, err error) {
	err = s.runTransaction(ctx, func(tx *gorm.DB) error {
		account, err := lockAccount(tx, accountID)
		if err != nil {
			return err
		}
		if err := tx.Find(&files, "account_id = ?", accountID).Error; err != nil {
			return err
		}
		if err := tx.Delete(&SignInCode{}, "email = ?", account.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&account).Error
	})
	return files, err
}

// DeleteExpired deletes expired codes and sessions, and the guests that have no
// session, whose files nobody can access any more.
func (s *Store) DeleteExpired(ctx context.Context, now time.Time) error {
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		if err := tx.Delete(&SignInCode{}, "expires_at <= ?", now).Error; err != nil {
			return err
		}
		if err := tx.Delete(&Session{}, "expires_at <= ?", now).Error; err != nil {
			return err
		}
		return tx.Where("email IS NULL AND created_at < ?", now.Add(-minAbandonedGuestAge)).
			Delete(&Account{}, "NOT EXISTS (SELECT 1 FROM sessions WHERE account_id = accounts.id)").Error
	})
}

func lockAccount(tx *gorm.DB, accountID string) (account Account, err error) {
	err = tx.Clauses(forUpdate).Take(&account, "id = ?", accountID).Error
	return account, err
}

func findOrCreateAccount(tx *gorm.DB, email string) (account Account, err error) {
	err = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Account{ID: uuid.NewString(), Email: &email}).Error
	if err == nil {
		err = tx.Take(&account, "email = ?", email).Error
	}
	return account, err
}

// adoptGuest moves the files of guestID to accountID and deletes the guest. It
// does nothing if guestID is not a guest.
func adoptGuest(tx *gorm.DB, guestID, accountID string) error {
	var guest Account
	result := tx.Clauses(forUpdate).Find(&guest, "id = ? AND email IS NULL", guestID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// A key that both accounts use would violate the unique index.
	err := tx.Exec(`
		UPDATE files AS adopted JOIN files AS owned USING (idempotency_key)
		SET adopted.idempotency_key = adopted.id
		WHERE adopted.account_id = ? AND owned.account_id = ?`, guestID, accountID).Error
	if err != nil {
		return err
	}
	if err := tx.Model(&File{}).Where("account_id = ?", guestID).Update("account_id", accountID).Error; err != nil {
		return err
	}
	return tx.Delete(&guest).Error
}
