package auth

import (
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

// HashPassword returns the bcrypt hash of password.
func (s *Service) HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.Config.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword reports whether password matches hash, which is nil for an account without a password.
func (s *Service) verifyPassword(hash *string, password string) (bool, error) {
	if hash == nil {
		dummyHash, err := s.getDummyHash()
		_ = bcrypt.CompareHashAndPassword([]byte(dummyHash), []byte(password))
		return false, err
	}
	// bcrypt ignores bytes past its limit when it compares.
	isMatch := bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil
	return isMatch && len(password) <= maxPasswordBytes, nil
}
