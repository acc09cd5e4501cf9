import { listSpecMismatches } from '../../scripts/turboModuleSpec';

const HEADER = `
@protocol NativeCounterSpec <RCTBridgeModule, RCTTurboModule>
- (void)addValue:(double)value
         resolve:(RCTPromiseResolveBlock)resolve;
@end
@interface NativeCounterSpecBase : NSObject
- (void)emitOnChange;
@end`;

const METHOD = '- (void)addValue:(double)amount resolve:(RCTPromiseResolveBlock)resolve';
const MISSING_METHOD = 'Missing method (void)addValue:(double)resolve:(RCTPromiseResolveBlock)';

test.each([
  ['accepts other parameter names and line breaks', `${METHOD}\n{ [self emitOnChange]; }`, []],
  ['reports a different selector', '- (void)addValue:(double)value {}', [MISSING_METHOD]],
  ['reports a different type', `${METHOD.replace('double', 'NSInteger')} {}`, [MISSING_METHOD]],
  [
    'reports an event that the spec lacks',
    `${METHOD} { [self emitOnReset]; }`,
    ['Undeclared event emitter emitOnReset'],
  ],
])('%s', (_name, source, expected) => {
  expect(listSpecMismatches('NativeCounter', HEADER, source)).toEqual(expected);
});
