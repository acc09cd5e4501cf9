/** Lists instance methods without parameter names, such as `(void)addItem:(NSString*)atIndex:(double)`. */
function listSignatures(source: string): string[] {
  return (source.match(/^- \([^;{]+/gm) ?? []).map(declaration =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/^-|\s|_Nullable|_Nonnull/g, ''),
  );
}

function findSection(source: string, opening: string): string | undefined {
  return source.match(new RegExp(`^${opening}\\b.*?^@end`, 'ms'))?.[0];
}

/** Compares the Objective-C++ `source` of a Turbo Module with the `header` that codegen wrote. */
export function listSpecMismatches(moduleName: string, header: string, source: string): string[] {
  const protocol = findSection(header, `@protocol ${moduleName}Spec`);
  if (protocol === undefined) {
    return [`Codegen generated no protocol ${moduleName}Spec`];
  }
  const implemented = listSignatures(source);
  const baseClass = findSection(header, `@interface ${moduleName}SpecBase`) ?? '';
  const declaredEmitters = new Set(baseClass.match(/\bemitOn\w+/g));
  return [
    ...listSignatures(protocol)
      .filter(signature => !implemented.includes(signature))
      .map(signature => `Missing method ${signature}`),
    ...(source.match(/\bemitOn\w+/g) ?? [])
      .filter(emitter => !declaredEmitters.has(emitter))
      .map(emitter => `Undeclared event emitter ${emitter}`),
  ];
}
