version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sqlclosecheck
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    gosec:
      excludes:
        - G104 # Duplicates errcheck.
        - G115 # Integer conversions of bounded indexes, samples and pixels.
        - G304 # `fermata convert` and the converters open the paths that they are given.
        - G404 # Seeded math/rand; secrets use crypto/rand.
        - G602 # False positives on indexes that the loop bounds.
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - common-false-positives
      - std-error-handling
    rules:
      - path: (_test\.go|internal/testenv/)
        linters: [gosec]

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [fermata/server]
