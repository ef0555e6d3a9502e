pre-commit:
  jobs:
    - name: format and lint
      run: npx biome check --write --no-errors-on-unmatched {staged_files}
      stage_fixed: true

commit-msg:
  jobs:
    - name: conventional message
      run: npx commitlint --edit {1}

pre-push:
  jobs:
    - name: static checks
      run: npm run -s check
