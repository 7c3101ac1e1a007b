package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"fermata/server/internal/store"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime counts from the last refresh.
	sessionLifetime = 365 * 24 * time.Hour
	tokenIssuer     = "fermata"
)

// Tokens are the credentials of a session. Email is nil for a guest.
type Tokens struct {
	AccessToken  string
	RefreshToken string
	Email        *string
}

// refreshToken has the format "<session ID>.<secret>".
type refreshToken string

func createRefreshToken() refreshToken {
	return refreshToken(uuid.NewString() + "." + rand.Text())
}

func (t refreshToken) getSessionID() string {
	sessionID, _, _ := strings.Cut(string(t), ".")
	return sessionID
}

// computeHash is unkeyed, so sessions survive a change of the signing key.
func (t refreshToken) computeHash() []byte {
	hash := sha256.Sum256([]byte(t))
	return hash[:]
}

// deriveNextToken is deterministic, so a client that repeats a refresh after a
// lost response receives the same token, in whatever order the requests arrive.
func (s *Service) deriveNextToken(token refreshToken) refreshToken {
	secret := base64.RawURLEncoding.EncodeToString(s.computeMAC("refresh-token", string(token)))
	return refreshToken(token.getSessionID() + "." + secret)
}

func (s *Service) createSession(token refreshToken) store.Session {
	return store.Session{ID: token.getSessionID(), TokenHash: token.computeHash(), ExpiresAt: s.now().Add(sessionLifetime)}
}

func (s *Service) issueTokens(token refreshToken, email *string) (Tokens, error) {
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Subject:   token.getSessionID(),
		IssuedAt:  jwt.NewNumericDate(s.now()),
		ExpiresAt: jwt.NewNumericDate(s.now().Add(accessTokenLifetime)),
	}).SignedString(s.signingKey)
	if err != nil {
		return Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	return Tokens{AccessToken: accessToken, RefreshToken: string(token), Email: email}, nil
}

// ParseAccessToken verifies an access token and returns its session, which may have been revoked.
func (s *Service) ParseAccessToken(accessToken string) (sessionID string, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return "", ErrUnauthorized
	}
	return claims.Subject, nil
}

// computeMAC separates the uses of the signing key by purpose.
func (s *Service) computeMAC(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, s.signingKey)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
