# Differences from detekt's defaults. ktlint owns formatting.
complexity:
  LongParameterList:
    functionThreshold: 8
    constructorThreshold: 10
    ignoreDefaultParameters: true
  # A TurboModule has one function for each method of its spec.
  TooManyFunctions:
    thresholdInFiles: 20
    thresholdInClasses: 20
    thresholdInObjects: 20
    ignoreOverridden: true
    excludes: ['**/test/**']

exceptions:
  # Every promise must settle, whatever Android throws.
  TooGenericExceptionCaught:
    active: false

naming:
  # A file of functions may declare one type that they share.
  MatchingDeclarationName:
    active: false

performance:
  SpreadOperator:
    active: false

style:
  MagicNumber:
    active: false
  MaxLineLength:
    active: false
  # Guard clauses are preferred to nesting.
  ReturnCount:
    max: 4
    excludeGuardClauses: true
  ThrowsCount:
    max: 4
    excludeGuardClauses: true
