package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"pickbay/server/api"
	"pickbay/server/internal/apperror"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime restarts at each refresh, so a device in use stays signed in.
	sessionLifetime     = 90 * 24 * time.Hour
	deviceTokenLifetime = 2 * 365 * 24 * time.Hour

	deviceAudience  = "device"
	accessAudience  = "access"
	refreshAudience = "refresh"
)

// ErrUnauthenticated refuses a token that is missing, invalid or expired, or whose session has ended.
var ErrUnauthenticated = apperror.New(apperror.KindUnauthenticated, "unauthenticated", "the token is missing, invalid or expired")

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  uuid.UUID       `json:"sid"`
	Role       api.AccountRole `json:"role,omitempty"`
	Generation int32           `json:"gen,omitempty"`
}

func (s *Service) signToken(claims tokenClaims, audience string, lifetime time.Duration) (string, error) {
	now := s.Clock.Now()
	claims.Audience = jwt.ClaimStrings{audience}
	claims.IssuedAt = jwt.NewNumericDate(now)
	claims.ExpiresAt = jwt.NewNumericDate(now.Add(lifetime))
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Config.TokenSecret))
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, nil
}

func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.Config.TokenSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return tokenClaims{}, ErrUnauthenticated
	}
	return claims, nil
}
